import { reachability } from '../api/client';
import { createNotificationChannel } from '../api/notificationChannel';
import { recordsOf } from '../database/records';
import { createReplay } from '../database/replay';
import { openReplyCache } from '../database/replyCache';
import { onChanceToReconnect } from '../device/connectivity';
import { onOtherTabWrite } from '../device/otherTabs';
import { coalesced } from '../utils/promises';
import { announce, unreadCounted } from './alertsSlice';
import { reachabilityChanged, reconnected } from './connectionSlice';
import { createFetchAhead } from './fetchAhead';
import { restoreCached } from './keepForOffline';
import { leaksChanged, leaksForgotten } from './latestLeaksSlice';
import { showAccepted } from './leakQueries';
import { preferencesRestored } from './preferencesSlice';
import { KEPT, serverData } from './serverData';
import { isUnsentWorkKey, readUnsentWork, unsentLoaded } from './unsentSlice';

// The tab that queued a write sends it. Another takes over only if it is still there after this long.
const TAKE_OVER_MS = 5000;

const positionOf = (account) => recordsOf(account, 'channel');

/** Reads all that this device holds for an account. */
export async function openAccount(account) {
  return {
    cache: await openReplyCache(account),
    unsent: await readUnsentWork(account),
    preferences: await recordsOf(account, 'preferences').all(),
    position: (await positionOf(account).get('position')) ?? undefined,
  };
}

/** Fills the store from the device, then keeps both in step with the server until `stop`. */
export function goLive(
  account,
  { cache, unsent, preferences, position },
  { dispatch: dispatchAlways, getState, reloadUser },
) {
  let stopped = false;
  let takeOverTimer;
  // A reply can land after this account has left.
  const dispatch = (action) => (stopped ? undefined : dispatchAlways(action));

  dispatch(restoreCached(cache.entries));
  dispatch(preferencesRestored(preferences));
  dispatch(unsentLoaded(unsent));

  const showUnsent = coalesced(async () => dispatch(unsentLoaded(await readUnsentWork(account))));
  const fetchAhead = createFetchAhead(account, dispatch, getState);
  const channel = createNotificationChannel(account, position);
  const replay = createReplay(account, {
    onChange: showUnsent,
    onAccepted: (item, reply) => dispatch(showAccepted(item, reply)),
  });

  function onNews(news) {
    if (news.reload) {
      cache.clear();
      dispatch(leaksForgotten());
      dispatch(serverData.util.invalidateTags(KEPT.providesTags));
    }
    dispatch(unreadCounted(news.unread));
    dispatch(announce(news.items));
    if (news.changed.length > 0) dispatch(leaksChanged(news.changed));
    if (news.reload || news.reconnected) {
      dispatch(reconnected());
      reloadUser();
      replay.flush();
      fetchAhead.everything();
    } else if (news.changed.length > 0) {
      fetchAhead.leaksSoon();
    }
    positionOf(account)
      .put('position', news.position)
      .catch(() => {});
  }

  function wake() {
    channel.register();
    return replay.flush();
  }

  const stops = [
    channel.onReceive(onNews),
    reachability.subscribe((online) => {
      if (online === getState().connection.online) return;
      dispatch(reachabilityChanged(online));
      // Going offline, a poll that is still held would hide the server's return.
      channel.register();
    }),
    onChanceToReconnect(account.server, wake),
    onOtherTabWrite((key) => {
      if (!isUnsentWorkKey(account, key)) return;
      showUnsent();
      clearTimeout(takeOverTimer);
      takeOverTimer = setTimeout(replay.flush, TAKE_OVER_MS);
    }),
    channel.unregister,
    replay.stop,
    fetchAhead.stop,
  ];
  wake();

  return {
    cache,
    showUnsent,
    flush: replay.flush,
    stop() {
      stopped = true;
      clearTimeout(takeOverTimer);
      stops.forEach((stop) => stop());
    },
  };
}
