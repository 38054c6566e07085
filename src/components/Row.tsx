import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  useIsLargeText,
  useTheme,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked'
> {
  leading?: ReactNode;
  /** Figures or a badge at the right. In large text they move below the content. */
  detail?: ReactNode;
  trailing?: ReactNode;
  isSelected?: boolean;
}

/** The rounded surface of every row. It is a control only if it has `onPress`. */
export function Row({
  leading,
  detail,
  trailing,
  isSelected,
  children,
  ...props
}: RowProps & { children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const style = [styles.row, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {children}
        {isLargeText && detail && (
          <View style={styles.stackedDetail}>{detail}</View>
        )}
      </View>
      {!isLargeText && detail}
      {trailing}
    </>
  );
  return props.onPress ? (
    <Touchable style={style} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** A row's `detail` of several parts: a column at the right, or one line in large text. */
export function RowFigures({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={useIsLargeText() ? styles.figureLine : styles.figureColumn}>
      {children}
    </View>
  );
}

export function ColorBar({ color }: { color: string }) {
  return <View style={[useStyles().bar, { backgroundColor: color }]} />;
}

interface ListRowProps extends RowProps {
  title: string;
  subtitle?: string;
  /** A plain icon in place of `leading`. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the right, in place of `detail`. */
  value?: string;
  hasChevron?: boolean;
  isEmphasized?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  hasChevron,
  isEmphasized,
  leading,
  detail,
  trailing,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row
      leading={
        icon ? (
          <View style={styles.icon}>
            <Icon name={icon} color={iconColor} />
          </View>
        ) : (
          leading
        )
      }
      detail={
        value ? (
          <Text
            size="label"
            color="textMuted"
            numberOfLines={1}
            style={!isLargeText && styles.value}
          >
            {value}
          </Text>
        ) : (
          detail
        )
      }
      trailing={
        <>
          {trailing}
          {hasChevron && <Icon name="chevron-right" size={12} />}
        </>
      }
      {...props}
    >
      <Text weight={isEmphasized ? 'semibold' : 'medium'}>{title}</Text>
      {subtitle && (
        <Text size="caption" color="textMuted" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </Row>
  );
}

interface InfoRowProps extends Pick<RowProps, 'onPress'> {
  label: string;
  value: string;
  icon: IconName;
  color: ColorName;
}

/** A colour bar, a muted label over a bold value, and an icon of the same colour. */
export function InfoRow({ label, value, icon, color, onPress }: InfoRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      leading={<ColorBar color={colors[color]} />}
      trailing={<Icon name={icon} size={18} color={color} />}
      onPress={onPress}
    >
      <Text size="caption" color="textMuted">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </Row>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
  text: { flex: 1, gap: 1 },
  stackedDetail: { alignItems: 'flex-start' },
  figureColumn: { alignItems: 'flex-end', gap: 1 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  bar: { width: 3, height: 30, borderRadius: 2 },
  icon: { width: 22, alignItems: 'center' },
  value: { maxWidth: '50%' },
}));
