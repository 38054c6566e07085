import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../api/members';
import { Badge, type IconName, OptionRow, Text } from '../../components';
import { spacing } from '../../theme';

const ROLES: Role[] = ['member', 'owner'];
const ROLE_ICONS: Record<Role, IconName> = {
  member: 'user',
  owner: 'user-shield',
};

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`members.roles.${role}`)}
      icon={ROLE_ICONS[role]}
      color={role === 'owner' ? 'accentText' : 'textMuted'}
    />
  );
}

export function RolePicker({
  value,
  onChange,
}: {
  value: Role;
  onChange(role: Role): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('members.role')} style={styles.group}>
      <Text aria-hidden size="label" weight="medium" style={styles.label}>
        {t('members.role')}
      </Text>
      {ROLES.map(role => (
        <OptionRow
          key={role}
          role="radio"
          option={{
            label: t(`members.roles.${role}`),
            description: t(`members.roleDescriptions.${role}`),
            icon: ROLE_ICONS[role],
          }}
          isChecked={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: { paddingHorizontal: 6 },
});
