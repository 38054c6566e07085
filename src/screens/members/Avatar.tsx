import { View } from 'react-native';
import type { User } from '../../api/types';
import { Text } from '../../components';
import { createStyles, radius } from '../../theme';

type Person = Pick<User, 'displayName' | 'email'>;

export function getPersonName({ displayName, email }: Person): string {
  return displayName || email;
}

function getInitials(person: Person): string {
  const words = getPersonName(person).split(/\s+/).slice(0, 2);
  // Spreading keeps a character outside the Basic Multilingual Plane whole.
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  person,
  isLarge,
}: {
  person: Person;
  isLarge?: boolean;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        size={isLarge ? 'display' : 'body'}
        weight="semibold"
        color="accentText"
        allowFontScaling={false}
      >
        {getInitials(person)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.accentSubtle,
  },
  large: { width: 80, height: 80 },
}));
