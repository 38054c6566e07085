import { useIsWide } from '../../../theme';
import { PanelLayout } from './PanelLayout';
import { SheetLayout } from './SheetLayout';
import type { MapScreenLayoutProps } from './types';

/** A full-screen map with a bottom sheet on a phone, or a side panel when wide. */
export function MapScreenLayout(props: MapScreenLayoutProps) {
  return useIsWide() ? <PanelLayout {...props} /> : <SheetLayout {...props} />;
}
