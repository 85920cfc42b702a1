import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { CrewContext } from '../../hooks/contexts';
import { useCrews } from '../../hooks/crews';
import { Blank, Button, closeSheet, Unloaded } from '../common';
import { Screen } from '../shell/Screen';

/** Gives a screen its crew. The moment that the user is no longer in it, nothing of it shows. */
export function CrewScope({ crewId, children }: { crewId: string; children: ReactNode }) {
  const navigation = useNavigation();
  const crews = useCrews();
  const crew = crews.data?.find(({ id }) => id === crewId);
  useEffect(() => {
    if (!crew) closeSheet();
  }, [crew]);
  if (crew) return <CrewContext value={crew}>{children}</CrewContext>;

  const goHome = () => navigation.dispatch(StackActions.popTo('Home'));
  return (
    <Screen title={t('common.appName')} onBack={goHome}>
      {crews.data ? (
        <Blank icon="people-outline" text={t('crews.gone')}>
          <Button title={t('crews.backToCrews')} onPress={goHome} />
        </Blank>
      ) : (
        <Unloaded shape="cards" failure={crews.failureReason} />
      )}
    </Screen>
  );
}
