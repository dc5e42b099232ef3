import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { saveSettings, type Settings, useSettingsStore } from '@/lib/stores/settingsStore';
import { AlertSwitch } from './AlertSwitch';
import { ChoiceRow } from './ChoiceRow';

const UNITS = [
  { value: 'imperial', title: 'Imperial' },
  { value: 'metric', title: 'Metric' },
] as const;

const MAP_TYPES = [
  { value: 'standard', title: 'Standard' },
  { value: 'satellite', title: 'Satellite' },
] as const;

const THEMES = [
  { value: 'dark', title: 'Dark' },
  { value: 'light', title: 'Light' },
  { value: 'auto', title: 'Auto' },
] as const;

/** The display and alert settings. Each change is applied and stored at once. */
export function SettingsForm(): ReactNode {
  const { control, subscribe } = useForm<Settings>({ values: useSettingsStore() });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, name, values }) {
          const field = name as keyof Settings;
          if (type === 'change') void saveSettings({ [field]: values[field] });
        },
      }),
    [subscribe],
  );

  return (
    <>
      <View>
        <SectionCaption title="Display" />
        <RowGroup>
          <ChoiceRow control={control} name="units" icon="ruler" title="Units" options={UNITS} />
          <ChoiceRow
            control={control}
            name="mapType"
            icon="layers"
            title="Map type"
            options={MAP_TYPES}
          />
          <ChoiceRow control={control} name="theme" icon="theme" title="Theme" options={THEMES} />
        </RowGroup>
      </View>
      <View>
        <SectionCaption title="Alerts" />
        <Controller
          control={control}
          name="alertsOn"
          render={({ field }) => (
            <AlertSwitch scope="global" value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
    </>
  );
}
