import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { useUpdateProfile } from '../../api/account';
import {
  Badge,
  Card,
  FormTextField,
  ListRow,
  Screen,
  showToast,
  SubmitFooter,
  Text,
  useDiscardGuard,
} from '../../components';
import { useUser } from '../../store/account';
import { spacing } from '../../theme';
import { createSubmitHandler } from '../../utils/forms';
import { Avatar } from '../members/Avatar';
import { SignOutButton } from './SignOutButton';
import { VerifyEmailBanner } from './VerifyEmailBanner';

const MAX_NAME_LENGTH = 60;

function DisplayNameForm() {
  const { t } = useTranslation();
  const { displayName = '' } = useUser();
  const update = useUpdateProfile();
  const nameSchema = z
    .string()
    .check(
      z.trim(),
      z.maxLength(
        MAX_NAME_LENGTH,
        t('validation.tooLong', { max: MAX_NAME_LENGTH }),
      ),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: nameSchema })),
    values: { displayName },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  const submitForm = createSubmitHandler(form, async values => {
    await update.mutateAsync(values);
    form.reset(values);
    showToast(t('account.nameSaved'));
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        icon="user"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isDirty && (
        <SubmitFooter
          control={form.control}
          label={t('account.saveName')}
          onSubmit={submitForm}
        />
      )}
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen title={t('account.title')}>
      <VerifyEmailBanner />
      <Card isPadded>
        <View style={styles.profile}>
          <Avatar person={user} isLarge />
          <Text
            size="subtitle"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.email}
          >
            {user.email}
          </Text>
          {user.isEmailVerified ? (
            <Badge
              label={t('account.verified')}
              icon="circle-check"
              color="accentText"
            />
          ) : (
            <Badge
              label={t('account.unverified')}
              icon="circle-exclamation"
              color="idle"
            />
          )}
        </View>
        <DisplayNameForm />
      </Card>
      <Card title={t('account.security')}>
        <ListRow
          icon="lock"
          title={t('account.password.title')}
          subtitle={t('account.password.summary')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="trash"
          iconColor="dangerText"
          title={t('account.delete.title')}
          subtitle={t('account.delete.summary')}
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  email: { alignSelf: 'stretch' },
});
