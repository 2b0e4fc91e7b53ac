import {buildCardWrites, createDefaultCard} from '../../core/card/cardWrites';
import {assignSlug} from '../../functions/src/card/cardStore';
import type {SeedContext} from './seedContext';
import {DEMO_LOGIN} from './testLogins';

export async function seedCard({services, ownerId, commit}: SeedContext): Promise<void> {
  const card = createDefaultCard({id: ownerId, name: DEMO_LOGIN.name});
  const fields = {
    ...card.fields,
    title: 'Founder',
    company: 'Brightline',
    bio: 'I help small teams make sense of their product data. Always up for a coffee or a climb.',
    emails: [DEMO_LOGIN.email],
    phones: ['+442079460958'],
    links: ['https://brightline.example.com'],
  };
  await commit(buildCardWrites(card, {fields, public: true}));
  await assignSlug(services.firestore, ownerId, services.publicUrl);
}
