import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {usePlanner, usePlannerState} from '../../lib/Hooks/usePlanner';
import {useWording} from '../../lib/Hooks/useWording';
import type {NoticeKind} from '../../types/state';
import {Notice} from '../Controls/Notice';

/** Storage trouble, shown above every screen and layer. */
export function NoticeBar(): ReactNode {
  const {state, lifecycle} = usePlanner();
  const {t} = useWording();
  const notices = usePlannerState(({notices: shown}) => shown);
  const kinds = (Object.keys(notices) as NoticeKind[]).filter(
    kind => notices[kind],
  );
  return (
    kinds.length > 0 && (
      <ScrollView style={BAR} contentContainerStyle={CONTENT}>
        {kinds.map(kind => (
          <Notice
            key={kind}
            isProblem
            text={t(`notice.${kind}`)}
            action={
              kind === 'saveFailed'
                ? {label: t('action.retry'), run: lifecycle.save}
                : {
                    label: t('action.dismiss'),
                    run: () => state.setNotice(kind, false),
                  }
            }
          />
        ))}
      </ScrollView>
    )
  );
}

const BAR = {flexGrow: 0, maxHeight: '30%'} as const;
const CONTENT = {padding: 8, gap: 8};
