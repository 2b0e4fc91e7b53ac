import type {InteractionKind} from '../../core/interactions/types';

export interface ConversationScript {
  id: string;
  title: string | null;
  kind: InteractionKind;
  contactId: string | null;
  dayOffset: number;
  time: string;
  /** The owner speaks first. With a contact, the two alternate. */
  lines: string[];
}

export const CONVERSATION_SCRIPTS: ConversationScript[] = [
  {
    id: 'coffee-with-priya',
    title: 'Coffee with Priya',
    kind: 'recording',
    contactId: 'priya',
    dayOffset: 0,
    time: '08:50',
    lines: [
      "It's so good to see you. You said you had news?",
      "I do. We're moving to Lisbon in March to open the new studio. We sign the lease next week.",
      "Congratulations! What's the hardest part so far?",
      "The hardest part is the design lead. I want a shortlist by February, and I don't know anyone in Lisbon yet.",
      'Does the design lead have to be someone senior?',
      'Senior enough to hire their own team. The new studio starts with six people.',
      "Then I know who to ask. I'll introduce you to Tomás by Friday. He grew up there.",
      'That would be wonderful. Could you share your hiring scorecard? Ours is a mess.',
      "Of course. And how's Ravi taking the move?",
      "He's more excited than I am. He starts Portuguese lessons on Monday.",
    ],
  },
  {
    id: 'note-about-elin',
    title: null,
    kind: 'voice_note',
    contactId: null,
    dayOffset: -1,
    time: '07:40',
    lines: [
      'Elin turns forty next month, and she wants a small dinner by the water.',
      'Remind me to call the harbour restaurant next week.',
    ],
  },
  {
    id: 'lunch-with-amara',
    title: 'Lunch with Amara',
    kind: 'recording',
    contactId: 'amara',
    dayOffset: -4,
    time: '13:05',
    lines: [
      'Thanks for making the time. How is the new fund coming along?',
      'We closed the new fund at forty million last month. Half of it goes to seed rounds in business software.',
      'Good timing. We plan to open our seed round in April.',
      'Then the retention numbers matter most. My partners always start there.',
      "Retention is at ninety two percent. I'll send you the retention numbers tomorrow.",
      "Perfect. I'll set up a meeting with my partners next week.",
    ],
  },
  {
    id: 'call-with-elin',
    title: 'Sunday call with Elin',
    kind: 'call',
    contactId: 'elin',
    dayOffset: -10,
    time: '17:20',
    lines: [
      'How are the kids?',
      "Nora lost her first tooth, and Axel made the football team. We've decided to spend July at the summer house.",
      "I'd love to join for a week. I'll check the ferry times tonight.",
      'Do that. Mum is coming to the summer house too, now that her knee is better.',
    ],
  },
  {
    id: 'pilot-scope-call',
    title: 'Pilot scope call',
    kind: 'call',
    contactId: 'maya',
    dayOffset: -17,
    time: '11:00',
    lines: [
      'Where did you land on the pilot?',
      'We decided to start the pilot with two teams in February. The budget still needs sign-off from David.',
      'What does he need to see?',
      'Mostly the security review. He had a bad experience with our last vendor.',
      "That's fair. I'll share the security review tomorrow.",
      "Great. I'll pull together our usage numbers. And I finally climbed that overhang, by the way.",
    ],
  },
  {
    id: 'call-with-hiro',
    title: 'Call with Hiro',
    kind: 'upload',
    contactId: 'hiro',
    dayOffset: -27,
    time: '09:15',
    lines: [
      'How did your angel round go?',
      'We raised eight hundred thousand from five angel investors. Two of the angel investors are based in Lisbon.',
      'Would you do anything differently?',
      'I would start the data room much earlier. Let me send you our data room checklist.',
    ],
  },
];
