import SearchableMap from 'minisearch/SearchableMap';

export const MAX_RESULT_COUNT = 20;

// Bounds the work that one search can cause.
const MAX_QUERY_TERM_COUNT = 6;
// A shorter term is within one edit of too many names.
const MIN_TYPO_TERM_LENGTH = 4;

/** Returns the lower-case words of text, without accents or punctuation. */
function splitTerms(text) {
  const plainText = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listPrefixes(term) {
  return Array.from(term, (_, index) => term.slice(0, index + 1));
}

function listTranspositions(term) {
  return Array.from(
    term.slice(1),
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** Reduces the terms of "metformin 500 mg tablets" to those of "metformin". */
function removeDoseTerms(terms) {
  const doseIndex = terms.findIndex((term, index) => index > 0 && /^\d/.test(term));
  return doseIndex === -1 ? terms : terms.slice(0, doseIndex);
}

/** Returns one document per name and per synonym, shortest first. A document's id is its index. */
function buildDocuments(catalogueEntries) {
  return catalogueEntries
    .flatMap(({ rxcui, name, synonyms }) => [
      { rxcui, name },
      ...synonyms.map((matchedSynonym) => ({ rxcui, name, matchedSynonym })),
    ])
    .map((result) => ({ result, text: splitTerms(result.matchedSynonym ?? result.name).join(' ') }))
    .sort(
      (first, second) =>
        first.text.length - second.text.length || first.text.localeCompare(second.text),
    )
    .map((document, id) => ({ ...document, id }));
}

/** Documents that start with terms come first, and shorter ones first, so an exact match leads. */
function rankDocuments(documents, terms) {
  const queryText = terms.join(' ');
  const getRank = (document) => (document.text.startsWith(queryText) ? 0 : 1);
  return documents.toSorted(
    (first, second) => getRank(first) - getRank(second) || first.id - second.id,
  );
}

function selectResults(rankedDocuments) {
  const resultsByRxcui = new Map();
  for (const { result } of rankedDocuments) {
    if (resultsByRxcui.size < MAX_RESULT_COUNT && !resultsByRxcui.has(result.rxcui)) {
      resultsByRxcui.set(result.rxcui, result);
    }
  }
  return [...resultsByRxcui.values()];
}

/** Every prefix of every term is a key, so that a fuzzy lookup also finds an unfinished word. */
function indexDocumentsByPrefix(documents) {
  const documentsByPrefix = new SearchableMap();
  for (const document of documents) {
    for (const prefix of new Set(document.text.split(' ').flatMap(listPrefixes))) {
      documentsByPrefix.fetch(prefix, () => []).push(document);
    }
  }
  return documentsByPrefix;
}

/** Returns the results for the documents that findDocuments(term) returns for every term. */
function findResults(terms, findDocuments) {
  const [firstMatches = [], ...otherMatches] = terms
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map((term) => new Set(findDocuments(term)));
  const matchedDocuments = [...firstMatches].filter((document) =>
    otherMatches.every((matches) => matches.has(document)),
  );
  return selectResults(rankDocuments(matchedDocuments, terms));
}

export function buildMedicationIndex(catalogueEntries) {
  const documentsByPrefix = indexDocumentsByPrefix(buildDocuments(catalogueEntries));

  function findByPrefix(term) {
    return documentsByPrefix.get(term) ?? [];
  }

  function findWithTypo(term) {
    if (term.length < MIN_TYPO_TERM_LENGTH) {
      return findByPrefix(term);
    }
    const fuzzyMatches = [...documentsByPrefix.fuzzyGet(term, 1).values()];
    return [
      ...fuzzyMatches.flatMap(([documents]) => documents),
      // fuzzyGet counts two transposed letters as two edits.
      ...listTranspositions(term).flatMap(findByPrefix),
    ];
  }

  return {
    /**
     * Returns { rxcui, name } results, with matchedSynonym where a synonym matched. It tolerates a
     * typo or a dose only when nothing matches as typed, because different drugs have similar names.
     */
    searchNames(searchText) {
      const terms = splitTerms(searchText);
      const results = findResults(terms, findByPrefix);
      return results.length > 0 ? results : findResults(removeDoseTerms(terms), findWithTypo);
    },
  };
}
