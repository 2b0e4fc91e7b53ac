import {type ReactElement, useState} from 'react';
import {useAppSelector} from '../../../redux/hooks';
import {selectPeopleMet} from '../../../redux/selectors/eventModeSelectors';
import type {EventProps} from '../withEvent';
import {FollowUpStep} from './FollowUpStep';
import {FollowUpSummary} from './FollowUpSummary';
import {PeopleMetList} from './PeopleMetList';

/** The post-event flow: the list of people, one step for each of them, and a summary. */
export function PeopleMetScreen({event}: EventProps): ReactElement {
  const people = useAppSelector(state => selectPeopleMet(state, event.id));
  /** The index of the person with whom the steps began. Null while the list shows. */
  const [startIndex, setStartIndex] = useState<number | null>(null);

  if (startIndex === null || people.length === 0) {
    return <PeopleMetList event={event} people={people} onStart={setStartIndex} />;
  }
  // The step follows from the stored outcomes, so Undo returns to the person whom it concerns.
  const person = [...people.slice(startIndex), ...people].find(({outcome}) => outcome === null);
  return person ? (
    <FollowUpStep
      key={person.contact.id}
      event={event}
      person={person}
      doneCount={people.filter(({outcome}) => outcome !== null).length}
      totalCount={people.length}
      onBack={() => setStartIndex(null)}
    />
  ) : (
    <FollowUpSummary event={event} people={people} onBack={() => setStartIndex(null)} />
  );
}
