import { useCallback, useState } from 'react';

import { lastPageOf } from './Pager.js';
import { useFreshValue } from './useFreshValue.js';

/** `useFreshValue` for `loadPage(page)`, whose value has a `total`. It steps back when its page has emptied. */
export function usePagedList(loadPage) {
  const [page, setPage] = useState(0);
  const list = useFreshValue(useCallback(() => loadPage(page), [loadPage, page]));
  if (list.value && page > lastPageOf(list.value.total)) setPage(lastPageOf(list.value.total));
  return { ...list, pager: { page, total: list.value?.total, onChange: setPage } };
}
