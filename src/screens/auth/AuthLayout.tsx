import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading, Logo, Text, Touchable, usePageTitle } from '../../components';
import { createStyles, sizes, spacing } from '../../theme';

interface AuthLayoutProps {
  title: string;
  pageTitle?: string;
  subtitle: string;
  /** The link at the foot of the screen. */
  alternative?: { prompt?: string; label: string; onPress(): void };
  children: ReactNode;
}

export function AuthLayout({
  title,
  pageTitle = title,
  subtitle,
  alternative,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  usePageTitle(pageTitle);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.xl,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <View style={styles.main}>
          <View style={styles.header}>
            <Logo size={72} />
            <Heading
              level={1}
              size="display"
              align="center"
              style={styles.title}
            >
              {title}
            </Heading>
            <Text color="textMuted" align="center">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
        {alternative && (
          <Touchable
            aria-label={alternative.label}
            onPress={alternative.onPress}
            style={styles.alternative}
          >
            <Text color="textMuted" align="center">
              {alternative.prompt && `${alternative.prompt} `}
              <Text weight="medium" color="accentText">
                {alternative.label}
              </Text>
            </Text>
          </Touchable>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.lg,
    paddingHorizontal: 28,
  },
  main: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  title: { marginTop: spacing.sm },
  alternative: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
