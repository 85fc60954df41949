import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { loadNameSearch, searchGuide } from '@/redux/selectors/guide';

// After the list has slid in, and before anyone can have typed three letters.
const INDEX_AFTER_MS = 450;

/** The props of a field that searches the guide, and what it finds. */
export function useSpeciesSearch(preferred?: readonly (string | null)[]) {
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const { found, isGuess } = useMemo(
    () => searchGuide(settledQuery, preferred),
    [settledQuery, preferred],
  );
  useEffect(() => {
    const timer = setTimeout(() => loadNameSearch(), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return {
    found,
    isGuess: isGuess && found.length > 0,
    field: { label: 'Search species', value: query, onChange: setQuery },
  };
}
