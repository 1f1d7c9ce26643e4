import axios from 'axios';
import {createGame} from './fixtures/liveGame';
import {InMemoryApi} from './InMemoryApi';

test("a path template's fixture does not answer a literal path of the API", async () => {
  const api = new InMemoryApi();
  api.respond('get', '/games/{id}', createGame());
  await expect(axios.get('/games/current', {adapter: api.adapter})).rejects.toMatchObject({
    response: {status: 404},
  });
});
