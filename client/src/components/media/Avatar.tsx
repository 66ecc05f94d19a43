import type { ReactNode } from 'react';
import { Text } from '../text/Text';
import { Picture } from './Picture';

export function Avatar({
  name,
  mediaKey = null,
  size = 44,
}: {
  name: string;
  mediaKey?: string | null;
  size?: number;
}): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0]?.toUpperCase())
    .join('');
  return (
    <Picture
      mediaKey={mediaKey}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      {!mediaKey && (
        <Text
          aria-hidden
          variant="card"
          tone="white"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
    </Picture>
  );
}
