import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { DAY_MS, getFraction } from '@/utils/timeRange'
import { MAX_LABEL_COUNTS } from './labelLimit'

/** Candidates kept in each of the sections that the period is divided into. */
const CANDIDATES_PER_SECTION = 4

/** Searches for a position are limited to this multiple of the number of labels. */
const ATTEMPT_RATIO = 1.8

const MAX_TITLE_REPEAT_COUNT = 2

/** Weights of the score. A title that occurs once scores `ONE_OFF_WEIGHT`. */
const ONE_OFF_WEIGHT = 3
const DURATION_WEIGHT = 3
const UPCOMING_WEIGHT = 0.5
/** Keeps the same few titles from filling the candidates of every section. */
const RECURRENCE_PENALTY = 0.05
const REPEAT_PENALTY = 3
const PROXIMITY_PENALTY = 2.5

interface Candidate {
  index: number
  title: string
  fraction: number
  score: number
}

export const isLongPeriod = ({ mode }: Period): boolean => mode === 'month' || mode === 'year'

/** Returns a score for each title, which falls with the number of events that have it. */
const getTitleScores = (events: readonly TimelineEvent[]): Map<string, number> => {
  const counts = new Map<string, number>()
  for (let index = 0; index < events.length; index++) {
    const { title } = events[index]
    counts.set(title, (counts.get(title) ?? 0) + 1)
  }
  const scores = new Map<string, number>()
  counts.forEach((count, title) => scores.set(title, ONE_OFF_WEIGHT / count))
  return scores
}

/** Returns the best events of each section of the period, with distinct titles in a section. */
const getCandidates = (
  events: readonly TimelineEvent[],
  period: Period,
  priorityTime: number,
  sectionCount: number,
): Candidate[] => {
  const titleScores = getTitleScores(events)
  const sectionDuration = (period.end - period.start) / sectionCount
  const candidates: Candidate[] = []
  let index = 0
  for (let sectionIndex = 1; sectionIndex <= sectionCount; sectionIndex++) {
    const sectionEnd = period.start + sectionIndex * sectionDuration
    let section: Candidate[] = []
    let minScore = -Infinity
    for (; index < events.length && events[index].start < sectionEnd; index++) {
      const { title, start, end } = events[index]
      const score =
        (titleScores.get(title) ?? 0) +
        (DURATION_WEIGHT * (end - start)) / (end - start + DAY_MS) +
        (end > priorityTime ? UPCOMING_WEIGHT : 0)
      if (
        score <= minScore ||
        section.some(other => other.title === title && other.score >= score)
      ) {
        continue
      }
      section = section.filter(other => other.title !== title)
      section.push({ index, title, fraction: getFraction(period, start), score })
      section.sort((first, second) => second.score - first.score).splice(CANDIDATES_PER_SECTION)
      if (section.length === CANDIDATES_PER_SECTION) minScore = section[section.length - 1].score
    }
    candidates.push(...section)
    for (const { title } of section) {
      titleScores.set(title, (titleScores.get(title) ?? 0) - RECURRENCE_PENALTY)
    }
  }
  return candidates
}

const takeBestCandidate = (candidates: Candidate[]): Candidate => {
  let bestIndex = 0
  for (let index = 1; index < candidates.length; index++) {
    if (candidates[index].score > candidates[bestIndex].score) bestIndex = index
  }
  return candidates.splice(bestIndex, 1)[0]
}

/**
 * Offers the most notable of `events` to `placeLabel`, which returns whether it placed one. Long
 * and one-off events come first; each label lowers the score of its neighbours and of its title.
 * In Day and Week mode the current or next event precedes them all.
 */
export const labelHighlights = (
  events: readonly TimelineEvent[],
  period: Period,
  priorityTime: number,
  placeLabel: (eventIndex: number) => boolean,
  maxLabelCount = MAX_LABEL_COUNTS[period.mode],
): void => {
  let candidates = getCandidates(events, period, priorityTime, maxLabelCount)
  const nextIndex = isLongPeriod(period) ? -1 : events.findIndex(event => event.end > priorityTime)
  if (nextIndex >= 0) {
    const { title, start } = events[nextIndex]
    candidates = candidates.filter(candidate => candidate.index !== nextIndex)
    candidates.push({
      index: nextIndex,
      title,
      fraction: getFraction(period, start),
      score: Infinity,
    })
  }
  const placedTitles: string[] = []
  for (let attempt = 0; attempt < ATTEMPT_RATIO * maxLabelCount; attempt++) {
    if (candidates.length === 0 || placedTitles.length === maxLabelCount) return
    const chosen = takeBestCandidate(candidates)
    const isPlaced = placeLabel(chosen.index)
    if (isPlaced) placedTitles.push(chosen.title)
    if (placedTitles.filter(title => title === chosen.title).length === MAX_TITLE_REPEAT_COUNT) {
      candidates = candidates.filter(candidate => candidate.title !== chosen.title)
    }
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index]
      const proximity = 1 - Math.abs(candidate.fraction - chosen.fraction) * maxLabelCount
      if (proximity > 0) candidate.score -= PROXIMITY_PENALTY * proximity
      if (isPlaced && candidate.title === chosen.title) candidate.score -= REPEAT_PENALTY
    }
  }
}
