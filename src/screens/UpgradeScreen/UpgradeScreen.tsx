import {useTranslation} from 'react-i18next';

import {Banner, Button, HeroScreen, Icon, IconButton, Row, Text} from '@components';
import {spacing} from '@theme/metrics';

import type {StackScreenProps} from '../screenParams';
import {FeatureList} from './FeatureList';
import {useUpgradeScreen} from './useUpgradeScreen';

export function UpgradeScreen(props: StackScreenProps<'Upgrade'>) {
  const {t} = useTranslation();
  const {isAdvanced, pendingRequest, failureStatus, ...actions} = useUpgradeScreen(props);

  const hero = (
    <>
      <IconButton
        icon="close"
        color="white"
        label={t('common.close')}
        onPress={actions.closeScreen}
        position="absolute"
        top={0}
        right={spacing.sm}
      />
      <Row
        gap="xs"
        maxWidth="100%"
        marginTop="xxl"
        marginBottom="md"
        paddingHorizontal="sm"
        paddingVertical="xs"
        borderRadius="tag"
        backgroundColor="accent">
        <Icon name="workspace-premium" color="onAccent" size={16} />
        <Text variant="label" color="onAccent" flexShrink={1}>
          {t('upgrade.productName')}
        </Text>
      </Row>
      <Text role="heading" variant="display" color="white" textAlign="center">
        {t(isAdvanced ? 'upgrade.ownedTitle' : 'upgrade.title')}
      </Text>
      <Text color="onGuidanceSecondary" textAlign="center">
        {t(isAdvanced ? 'upgrade.ownedSubtitle' : 'upgrade.subtitle')}
      </Text>
    </>
  );

  const purchaseActions = (
    <>
      {failureStatus && (
        <Banner
          role="alert"
          icon="info"
          title={t(`upgrade.results.${failureStatus}`)}
          marginBottom="sm"
        />
      )}
      <Button
        label={t('upgrade.purchase')}
        isLoading={pendingRequest === 'purchase'}
        disabled={pendingRequest !== null}
        onPress={actions.purchaseUpgrade}
      />
      <Button
        variant="text"
        isCompact
        label={t('upgrade.restore')}
        isLoading={pendingRequest === 'restore'}
        disabled={pendingRequest !== null}
        onPress={actions.restorePurchase}
      />
    </>
  );

  return (
    <HeroScreen
      hero={hero}
      footer={
        isAdvanced ? (
          <Button label={t('common.done')} onPress={actions.closeScreen} />
        ) : (
          purchaseActions
        )
      }>
      <FeatureList isAdvanced={isAdvanced} />
    </HeroScreen>
  );
}
