import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCrew } from '../../hooks/contexts';
import { Screen, type ScreenFrameProps } from '../shell/Screen';
import { crewLabel } from './crewLabel';

/** The frame of a crew's tabs. Without a title, it is headed by the crew's name, size and visibility. */
export function CrewTabScreen({ title, ...screen }: Partial<ScreenFrameProps> & Pick<ScreenFrameProps, 'children'>) {
  const navigation = useNavigation();
  const crew = useCrew();
  return (
    <Screen
      title={title ?? crew.name}
      subtitle={title ? crew.name : crewLabel(crew)}
      onBack={() => navigation.dispatch(StackActions.popTo('Home'))}
      action={{
        icon: 'settings-outline',
        label: t('crews.settings'),
        onPress: () => navigation.navigate('CrewSettings', { crewId: crew.id }),
      }}
      {...screen}
    />
  );
}
