import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { PaneContext } from './pane';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  /** For the header and the browser's tab. */
  title: string;
  /** Icon buttons in the header, with `tone="inverse"`. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The outside of every screen: header, Back, the list's fold button and the Offline banner. */
export function Screen({ title, trailing, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = useNavigationState(state => state.routes.findIndex(route => route.key === key));
  const pane = useContext(PaneContext);
  const isDetailPane = pane?.side === 'detail';
  // Beside its list, the first detail has nothing to go back to.
  const hasBack = depth > (isDetailPane && !pane.folded ? 1 : 0);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScreenFrame
      title={title}
      onBack={hasBack ? navigation.goBack : undefined}
      trailing={
        <>
          {trailing}
          {isDetailPane && (
            <IconButton
              tone="inverse"
              icon={pane.folded ? 'arrow-collapse-right' : 'arrow-collapse-left'}
              label={t(pane.folded ? 'shell.showList' : 'shell.hideList')}
              onPress={() => pane.setFolded(!pane.folded)}
            />
          )}
        </>
      }
    >
      {children}
    </ScreenFrame>
  );
}
