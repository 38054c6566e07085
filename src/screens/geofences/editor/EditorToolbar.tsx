import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Place } from '../../../api/places';
import {
  BackButton,
  Chip,
  Heading,
  Icon,
  Text,
  Touchable,
} from '../../../components';
import { useFloatingStyle } from '../../../components/map';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useIsWide,
} from '../../../theme';
import { PlaceSearchSheet } from './PlaceSearchSheet';
import type { ShapeDraft } from './useShapeDraft';

const KINDS = [
  { kind: 'circle', icon: 'circle-dot' },
  { kind: 'polygon', icon: 'draw-polygon' },
] as const;

interface EditorToolbarProps {
  title: string;
  draft: ShapeDraft;
  onSelectPlace(place: Place): void;
}

export function EditorToolbar({
  title,
  draft,
  onSelectPlace,
}: EditorToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const floatingStyle = useFloatingStyle();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const closeButton = (
    <BackButton
      icon="xmark"
      label={t('actions.close')}
      variant={isWide ? 'surface' : 'floating'}
    />
  );

  return (
    <>
      {isWide && (
        <View style={styles.row}>
          {closeButton}
          <Heading level={1} size="subtitle" style={styles.title}>
            {title}
          </Heading>
        </View>
      )}
      <View style={styles.row}>
        {!isWide && closeButton}
        <Touchable
          style={[styles.search, floatingStyle]}
          onPress={() => setIsSearchOpen(true)}
        >
          <Icon name="magnifying-glass" size={15} color="textMuted" />
          <Text
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.searchText}
          >
            {t('geofences.places.search')}
          </Text>
        </Touchable>
      </View>
      <View style={[styles.row, styles.chips]}>
        <View
          role="radiogroup"
          aria-label={t('geofences.editor.shape')}
          style={styles.kinds}
        >
          {KINDS.map(({ kind, icon }) => (
            <Chip
              key={kind}
              icon={icon}
              label={t(`geofences.kinds.${kind}`)}
              isFloating={!isWide}
              isSelected={draft.shape.kind === kind}
              onPress={() =>
                draft.shape.kind !== kind && draft.applyEdit({ kind })
              }
            />
          ))}
        </View>
        <View style={styles.opaqueBase}>
          <Chip
            role="button"
            icon="rotate-left"
            label={t('geofences.editor.undo')}
            isFloating={!isWide}
            disabled={!draft.canUndo}
            onPress={draft.undoEdit}
          />
        </View>
      </View>
      {isSearchOpen && (
        <PlaceSearchSheet
          onSelect={onSelectPlace}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { marginLeft: spacing.xs },
  chips: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  kinds: { flexDirection: 'row', gap: spacing.xs },
  // Keeps the map's labels from showing through the disabled chip.
  opaqueBase: {
    borderRadius: radius.capsule,
    backgroundColor: colors.background,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.search,
    paddingHorizontal: 18,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  searchText: { flexShrink: 1 },
}));
