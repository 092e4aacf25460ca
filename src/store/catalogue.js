import { useMemo } from 'react';
import { create } from 'zustand';

import { createContentCache } from '../services/contentCache.js';
import { call, useSession } from './session.js';
import { noteFullDisk, storage, useDisk } from './storage.js';
import { useWallet } from './wallet.js';

const cache = createContentCache({ storage, call });

const EMPTY = {
  published: null, // every published track, once known
  publishedError: null,
  outlines: [], // of the followed tracks, as stored
  tracks: {}, // the same by id, each with its `lessons` and its subjects' in order
  held: new Map(), // the lessons that are on this device
  download: null, // { done, total } while lessons are downloading
  isRefreshing: false,
};

export const useCatalogue = create(() => EMPTY);

const followedIds = () => useWallet.getState().profile.followedTrackIds;

function trackOf(outline) {
  const subjects = outline.subjects.map(({ pages, ...subject }) => ({
    ...subject,
    lessons: pages.flatMap((page) => page.lessons),
  }));
  return { ...outline, subjects, lessons: subjects.flatMap((subject) => subject.lessons) };
}

function showOutlines(outlines) {
  if (JSON.stringify(outlines) === JSON.stringify(useCatalogue.getState().outlines)) return;
  useCatalogue.setState({ outlines, tracks: Object.fromEntries(outlines.map((each) => [each.id, trackOf(each)])) });
}

let refresh = null;

export async function loadCatalogue() {
  const stored = [cache.readTracks(), cache.readOutlines(followedIds()), cache.heldLessons()];
  const [published, outlines, held] = await Promise.all(stored);
  useCatalogue.setState({ ...EMPTY, published, held });
  showOutlines(outlines);
}

export function stopRefreshing() {
  refresh = null;
}

/** Fetches the list of published tracks, for choosing among them. */
export async function refreshPublished() {
  useCatalogue.setState({ publishedError: null });
  try {
    const published = await cache.fetchTracks();
    useCatalogue.setState({ published });
    await cache.saveTracks(published).catch(noteFullDisk);
  } catch (publishedError) {
    useCatalogue.setState({ publishedError });
  }
}

async function refreshTracks(trackIds, isWanted) {
  const known = await cache.readOutlines(trackIds);
  // A track that is followed again shows at once from what is stored, also offline.
  if (isWanted() && known.some(({ id }) => !useCatalogue.getState().tracks[id])) showOutlines(known);
  if (!useSession.getState().token) return;
  const outlines = await cache.fetchOutlines(trackIds, known);
  if (!isWanted()) return;
  showOutlines(outlines);
  if (useDisk.getState().isFull) return;
  await cache.saveOutlines(outlines, known);
  const onProgress = ({ held, ...download }) => useCatalogue.setState({ held: new Map(held), download });
  await cache.download(outlines, { onProgress, isWanted });
}

/** Brings the followed tracks up to date. Offline, what is cached stands, and the next wake-up tries again. */
export async function refreshCatalogue() {
  const trackIds = followedIds();
  if (refresh?.key === trackIds.join()) return;
  const mine = (refresh = { key: trackIds.join() });
  useCatalogue.setState({ isRefreshing: true });
  await refreshTracks(trackIds, () => refresh === mine).catch(
    (error) => error.code === 'storage_full' && noteFullDisk(),
  );
  const held = await cache.heldLessons();
  if (refresh !== mine) return;
  refresh = null;
  useCatalogue.setState({ held, download: null, isRefreshing: false });
}

/** Whole lessons, each with what the quiz needs to know of its track. */
export async function readLessons(ids) {
  const { tracks, held } = useCatalogue.getState();
  return (await cache.readLessons(ids, held)).map((lesson) => {
    const track = Object.values(tracks).find(({ subjects }) => subjects.some(({ id }) => id === lesson.subjectId));
    return { ...lesson, trackId: track?.id, languageCode: track?.languageCode, nativeName: track?.nativeName };
  });
}

/** The followed tracks that are published and whose outline is here, in the order in which they were followed. */
export function useFollowedTracks() {
  const ids = useWallet((state) => state.profile.followedTrackIds.join());
  const tracks = useCatalogue((state) => state.tracks);
  return useMemo(() => ids.split(',').flatMap((id) => tracks[id] ?? []), [ids, tracks]);
}

/** Where a lesson stands, as `{ track, subject, index }`, or null if it is in no followed track. */
export function useLessonPlace(lessonId) {
  const tracks = useCatalogue((state) => state.tracks);
  return useMemo(() => {
    for (const track of Object.values(tracks)) {
      for (const subject of track.subjects) {
        const index = subject.lessons.findIndex(({ id }) => id === lessonId);
        if (index >= 0) return { track, subject, index };
      }
    }
    return null;
  }, [tracks, lessonId]);
}
