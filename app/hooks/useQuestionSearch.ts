import { useMemo } from 'react';
import { useStore } from 'zustand';
import { findQuestions, type Findings, type Scope } from '@quiz/core/search/findQuestions';
import { useEdition } from '../context/DeskContext';
import { searchIndexesOf, type Indexing } from '../services/sheets/searchIndexes';

/** Twins score alike, so they stand together at the top. */
const CHECKED_FOR_TWINS = 60;

export interface QuestionSearch {
  findings: Findings;
  /** How many hits have the very words of the first, itself included. */
  twins: number;
  indexing: Indexing['state'];
}

export function useQuestionSearch(query: string, { category, topicId, imageKey }: Scope): QuestionSearch {
  const edition = useEdition();
  const store = useMemo(() => searchIndexesOf(edition), [edition]);
  const indexing = useStore(store, ({ state }) => state);
  // Without a query, a language that becomes ready must not move the list that is being read.
  const indexes = useStore(store, (state) => (query ? state : store.getInitialState()).indexes);
  const found = useMemo(() => {
    const findings = findQuestions(edition.questions, indexes, query, { category, topicId, imageKey });
    const { hits, language } = findings;
    const texts = language ? hits.slice(0, CHECKED_FOR_TWINS).map((hit) => edition.textOf(hit, language)) : [];
    return { findings, twins: texts.filter((text) => text === texts[0]).length };
  }, [edition, indexes, query, category, topicId, imageKey]);
  return { ...found, indexing };
}
