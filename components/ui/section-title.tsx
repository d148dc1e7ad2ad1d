import { Text, type TextProps } from './text';

export function SectionTitle(props: TextProps) {
  return <Text role="heading" variant="label" color="textMuted" {...props} />;
}
