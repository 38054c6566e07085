import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export function setFontScale(fontScale: number): void {
  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }),
  );
}
