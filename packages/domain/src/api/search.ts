import * as v from 'valibot';
import { partySchema } from '../model/party';
import { doorStaff } from '../model/roles';
import { endpoint } from './endpoint';
import { occasionQuery } from './list';

export const searchGuests = endpoint({
  method: 'GET',
  path: '/events/:eventId/search',
  summary: 'The first 50 parties that match `q`, as the phone would order them',
  access: doorStaff,
  query: v.object({ q: v.optional(v.pipe(v.string(), v.maxLength(200))), ...occasionQuery }),
  response: v.object({ guests: v.array(partySchema) }),
});
