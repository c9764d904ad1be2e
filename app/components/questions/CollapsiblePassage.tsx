import bookIcon from '@iconify-icons/fluent/book-open-24-filled';
import chevronDownIcon from '@iconify-icons/fluent/chevron-down-24-filled';
import chevronUpIcon from '@iconify-icons/fluent/chevron-up-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, IconTile, spacing, Text, Touchable } from '@/design-system';

import { EmphasizedText } from '../EmphasizedText';

/** The text that a question is about, collapsed so that the question stays in view. */
export function CollapsiblePassage({ title, text }: { title: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <IconTile icon={bookIcon} fill="peach" />
        <Column flex={1}>
          <Text weight="semibold">
            {isExpanded ? t('questions.hideText') : t('questions.showText')}
          </Text>
          <Text variant="bodySmall" color="secondary" numberOfLines={1}>
            {title}
          </Text>
        </Column>
        <Icon icon={isExpanded ? chevronUpIcon : chevronDownIcon} size={18} color="secondary" />
      </Touchable>
      {isExpanded && (
        <Column gap="xs" style={styles.paragraphs}>
          {text.split(/\n+/).map((paragraph, index) => (
            <EmphasizedText key={index}>{paragraph}</EmphasizedText>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  paragraphs: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
