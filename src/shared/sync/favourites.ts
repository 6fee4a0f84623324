import { useMemo } from 'react';
import { sortBy } from '../collections';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecord } from '../storage/useRecord';
import { listSyncedItems, type Replicas } from './collection';
import { favouriteCollection, type Favourite } from './collections';
import { changeSyncedItem } from './localChanges';

export interface Favourites {
  /** Oldest first. */
  ids: string[];
  isFavourite: (itemId: string) => boolean;
  setFavourite: (itemId: string, isFavourite: boolean) => Promise<void>;
}

/** `replicas` is the value of `favouriteCollection.record`. */
function listFavouriteIds(replicas: Replicas<Favourite>, kind: string): string[] {
  const favourites = listSyncedItems(replicas).filter(favourite => favourite.kind === kind);
  return sortBy(favourites, ({ savedAt }) => savedAt).map(({ itemId }) => itemId);
}

/** `kind` names what the ids refer to, e.g. `room`. */
export function useFavourites(kind: string): Favourites {
  const runtime = useRuntime();
  const replicas = useRecord(favouriteCollection.record);

  return useMemo(() => {
    const ids = listFavouriteIds(replicas, kind);
    return {
      ids,
      isFavourite: itemId => ids.includes(itemId),
      setFavourite(itemId, isFavourite) {
        const id = `${kind}:${itemId}`;
        const savedAt = Math.floor(runtime.device.clock.getNow());
        return changeSyncedItem(runtime, favouriteCollection, id, current =>
          isFavourite ? (current ?? { id, kind, itemId, savedAt }) : null,
        );
      },
    };
  }, [runtime, replicas, kind]);
}
