import { Image, type ImageContentFit } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildSnapshotUrl } from '@/lib/domain/cameras';
import { useLatchedValue } from '@/lib/hooks/useLatchedValue';

interface CameraSnapshotProps {
  snapshotUrl: string;
  /** A new value reloads the image. Without a value, nothing is shown. */
  timestampMs: number | undefined;
  contentFit?: ImageContentFit;
  opacity?: number;
  /** Replaces an image that failed to load, until the next reload. */
  fallback?: ReactNode;
}

/** A camera's latest still, filling its parent. It loads only while its screen is focused. */
export function CameraSnapshot({
  snapshotUrl,
  timestampMs,
  contentFit,
  opacity,
  fallback,
}: CameraSnapshotProps): ReactNode {
  const latestUrl =
    timestampMs === undefined ? undefined : buildSnapshotUrl(snapshotUrl, timestampMs);
  const imageUrl = useLatchedValue(latestUrl, useIsFocused());
  const [failedUrl, setFailedUrl] = useState<string>();

  if (imageUrl === undefined) return null;
  if (imageUrl === failedUrl) return fallback;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
      <Image
        source={imageUrl}
        cachePolicy="memory"
        contentFit={contentFit}
        onError={() => setFailedUrl(imageUrl)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
