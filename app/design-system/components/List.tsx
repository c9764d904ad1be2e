import chevronRightIcon from '@iconify-icons/fluent/chevron-right-24-filled';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../primitives/scales';
import type { TextColor } from '../semantic/colors';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  return (
    <Column gap="xs">
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondary" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </Column>
  );
}

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  maxSubtitleLineCount?: number;
  /** The current setting. It moves below the title when both do not fit on one line. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the pressable area, so it may hold a button. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxSubtitleLineCount,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Row wrap justify="space-between" style={styles.titleLine}>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="bodySmall" color="secondary">
              {value}
            </Text>
          )}
        </Row>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="secondary" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {onPress && trailing === undefined && (
        <Icon icon={chevronRightIcon} size={18} color="secondary" />
      )}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: spacing.xxs },
  group: { paddingVertical: spacing.xxs },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  titleLine: { columnGap: spacing.sm },
});
