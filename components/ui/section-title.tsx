import { Text, type TextProps } from '@/components/ui/text';

export function SectionTitle(props: TextProps) {
  return <Text role="heading" variant="label" color="textMuted" {...props} />;
}
