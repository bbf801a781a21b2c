import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { Layer } from './Layer';
import { PaneContext } from './pane';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  hasDetail: boolean;
  listWidth: number;
}

/** Both panes stay mounted at every width, so turning the device loses nothing in either. */
export function SplitView({ list, detail, hasDetail, listWidth }: SplitViewProps): ReactElement {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const width = Math.min(listWidth, useWindowDimensions().width * 0.45) + insets.left;
  const [wantsFold, setWantsFold] = useState(false);
  const folded = wantsFold && hasDetail;
  const sideBySide = wide && !folded;

  const panes = useMemo(() => {
    const fold = { folded, setFolded: setWantsFold };
    return {
      list: wide ? { side: 'list' as const, ...fold } : null,
      detail: wide ? { side: 'detail' as const, ...fold } : null,
      listInsets: wide ? { ...insets, right: 0 } : insets,
      detailInsets: sideBySide ? { ...insets, left: 0 } : insets,
    };
  }, [wide, folded, sideBySide, insets]);

  return (
    <View className="flex-1 bg-page">
      <Layer hidden={hasDetail && !sideBySide} style={wide ? { width } : undefined}>
        <PaneContext value={panes.list}>
          <SafeAreaInsetsContext value={panes.listInsets}>{list}</SafeAreaInsetsContext>
        </PaneContext>
      </Layer>
      <Layer hidden={!wide && !hasDetail} style={sideBySide ? { left: width } : undefined}>
        <PaneContext value={panes.detail}>
          <SafeAreaInsetsContext value={panes.detailInsets}>{detail}</SafeAreaInsetsContext>
        </PaneContext>
      </Layer>
    </View>
  );
}
