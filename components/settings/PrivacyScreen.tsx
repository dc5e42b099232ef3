import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowLayout } from '@/components/ui/RowLayout';
import { RowText } from '@/components/ui/RowText';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { PRIVACY_SECTIONS } from './privacyFacts';

/** Says what stays on the device and what other parties can see. */
export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        icon="shield"
        title="No account, no tracking"
        message="Shoreway has no sign-in, no ads and no analytics."
      />
      {PRIVACY_SECTIONS.map((section) => (
        <View key={section.title}>
          <SectionCaption title={section.title} />
          <RowGroup>
            {section.facts.map(({ icon, title, text }) => (
              <RowLayout key={title} icon={icon}>
                <RowText title={title} subtitle={text} />
              </RowLayout>
            ))}
          </RowGroup>
        </View>
      ))}
    </ScrollScreen>
  );
}
