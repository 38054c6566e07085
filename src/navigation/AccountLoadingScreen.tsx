import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../api/reachability';
import { Button, Logo, QueryContent } from '../components';
import { createStyles, sizes, spacing } from '../theme';
import { useAccountQuery } from './useAccountQuery';
import { useSignOut } from './useSignOut';

/** Shown until the user and their fleets are known, from the cache or from the server. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useAccountQuery();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const hasFailed = !!query.error || !isOnline;
  return (
    <View style={styles.screen}>
      {!hasFailed && <Logo size={72} />}
      <View style={styles.content}>
        <QueryContent query={query} skeletonHeights={[0]}>
          {() => null}
        </QueryContent>
        {hasFailed && (
          <Button
            variant="text"
            label={t('actions.signOut')}
            onPress={signOut}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    backgroundColor: colors.background,
  },
  content: { width: '100%', maxWidth: sizes.formWidth },
}));
