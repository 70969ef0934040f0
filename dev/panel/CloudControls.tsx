import type { ReactElement } from 'react';

import { CloudError } from '../../src/core/platform/CloudError';
import { CLOUD_ACCOUNT_STATUSES } from '../../src/core/platform/CloudRecords';
import { SECOND_MS } from '../../src/models/Time';
import { DEFAULT_ACCOUNT_ID } from '../fakeCloudServer';
import { createFakeSecondDevice } from '../fakeSecondDevice';
import { PanelButton } from './PanelButton';
import type { PanelProps } from './PanelProps';
import { PanelSection } from './PanelSection';
import { PanelSelect } from './PanelSelect';
import { PanelToggle } from './PanelToggle';
import { PanelValue } from './PanelValue';

const ACCOUNT_IDS = [DEFAULT_ACCOUNT_ID, 'second-account'];

export function CloudControls({ dependencies: { cloud }, services }: PanelProps): ReactElement {
  const state = cloud.getValue();
  const account = cloud.server.getAccount(state.accountId);
  const secondDevice = createFakeSecondDevice(cloud, services);

  function changeServer(change: () => void): void {
    change();
    services.sync.syncNow();
  }

  function limitNextRequest(): void {
    cloud.interceptRequests(() => {
      cloud.interceptRequests();
      throw new CloudError('requestRateLimited', 'too many requests', 10 * SECOND_MS);
    });
  }

  return (
    <PanelSection title="iCloud">
      <PanelToggle
        label="Online"
        value={state.isOnline}
        onChange={(isOnline) => changeServer(() => cloud.updateState({ isOnline }))}
      />
      <PanelSelect
        label="iCloud status"
        value={state.accountStatus}
        options={CLOUD_ACCOUNT_STATUSES}
        onChange={(accountStatus) => cloud.updateState({ accountStatus })}
      />
      <PanelSelect
        label="iCloud account"
        value={state.accountId}
        options={ACCOUNT_IDS}
        onChange={(accountId) => cloud.updateState({ accountId })}
      />
      <PanelToggle
        label="iCloud Drive"
        value={state.isDriveEnabled}
        onChange={(isDriveEnabled) => cloud.updateState({ isDriveEnabled })}
      />
      <PanelToggle
        label="iCloud storage full"
        value={cloud.server.limits.isStorageFull}
        onChange={(isFull) => changeServer(() => (cloud.server.limits.isStorageFull = isFull))}
      />
      <PanelToggle
        label="Media transfers paused"
        value={state.areTransfersPaused}
        onChange={(areTransfersPaused) => cloud.updateState({ areTransfersPaused })}
      />
      <PanelValue label="Requests" value={String(cloud.requests.length)} />
      <PanelButton label="Rate-limit for 10 s" onClick={() => changeServer(limitNextRequest)} />
      <PanelButton
        label="Expire change token"
        onClick={() => changeServer(account.getZone().expireChangeTokens)}
      />
      <PanelButton label="Delete iCloud data" onClick={() => changeServer(account.deleteData)} />
      <PanelButton
        label="Second device: write an entry"
        onClick={() => secondDevice.writeEntry('Written on the iPad, at the kitchen table.')}
      />
      <PanelButton
        label="Second device: edit today’s entry"
        onClick={() => secondDevice.editLatestEntry('Rewritten on the iPad.', false)}
      />
      <PanelButton
        label="Second device: conflicting edit"
        onClick={() => secondDevice.editLatestEntry('Written on the iPad, while offline.', true)}
      />
      <PanelButton
        label="Second device: 1,000 past entries"
        onClick={() => secondDevice.writePastEntries(1000)}
      />
      <PanelButton
        label="Second device: newer format"
        onClick={secondDevice.writeNewerFormatRecord}
      />
    </PanelSection>
  );
}
