import { crewPagePath, type Visibility } from '@chatpace/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useAccount, useCrew } from '../../hooks/contexts';
import { changeCrew } from '../../hooks/crews';
import { useBoard } from '../../hooks/runs';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { ErrorText, Fact, PickerField, Section, showSheet, Stack } from '../common';
import { GoPublicSheet } from './GoPublicSheet';
import { PagePreview } from './PagePreview';
import { VisibilityChoice } from './VisibilityChoice';

/** The owner's choice. It shows as made only once the server has made it, so "Private" is never a false promise. */
export function VisibilitySettings() {
  const navigation = useNavigation();
  const account = useAccount();
  const crew = useCrew();
  const { runs } = useBoard();
  const change = useOnlineAction((visibility: Visibility) => changeCrew(account, crew.id, { visibility }));

  function choose(visibility: Visibility) {
    if (visibility === 'private') return change.run(visibility);
    showSheet(
      t('crews.goPublic.title'),
      <GoPublicSheet crew={crew} runs={runs} onConfirm={() => change.run(visibility)} />,
    );
  }

  return (
    <>
      <Stack gap="sm">
        <VisibilityChoice value={crew.visibility} onChange={choose} />
        {change.busy && <Fact icon="time-outline" text={t('crews.changing')} />}
        <ErrorText text={change.error} />
      </Stack>
      {crew.visibility === 'public' && (
        <Section title={t('crews.page.preview')}>
          <PagePreview crew={crew} runs={runs}>
            <PickerField
              label={t('crews.page.address')}
              icon="link-outline"
              value={crewPagePath(crew.slug ?? '')}
              onPress={() => navigation.navigate('CrewAddress', { crewId: crew.id })}
            />
          </PagePreview>
        </Section>
      )}
    </>
  );
}
