import type { ApiSchemas } from '../../services/api/api-types';
import { serverApi } from './server-api';

export type Card = ApiSchemas['Card'];

const cardsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // Has no tag, because each result answers one card read and is never refetched.
    findCard: build.query<Card | null, string>({
      query: uid => ({ method: 'GET', url: '/cards', params: { uid } }),
      transformResponse: ({ items }: ApiSchemas['CardList']) =>
        items[0] ?? null,
    }),
    registerCard: build.mutation<Card, ApiSchemas['CardCreate']>({
      query: data => ({ method: 'POST', url: '/cards', data }),
    }),
    linkCard: build.mutation<
      Card,
      { cardId: string } & ApiSchemas['CardLinkCreate']
    >({
      query: ({ cardId, ...data }) => ({
        method: 'POST',
        url: `/cards/${cardId}/link`,
        data,
      }),
    }),
    unlinkCard: build.mutation<Card, string>({
      query: cardId => ({ method: 'POST', url: `/cards/${cardId}/unlink` }),
    }),
    retireCard: build.mutation<Card, string>({
      query: cardId => ({ method: 'POST', url: `/cards/${cardId}/retire` }),
    }),
  }),
});

export const {
  useLazyFindCardQuery,
  useRegisterCardMutation,
  useLinkCardMutation,
  useUnlinkCardMutation,
  useRetireCardMutation,
} = cardsApi;
