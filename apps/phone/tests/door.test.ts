import './native-modules';
import { linkPaths, listedIn, presenceOf } from '@guestlist/domain';
import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { act, cleanupAsync, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { ApiUser, PASSWORD } from '../../server/src/testing/api-user';
import { redirectSystemPath } from '../src/app/+native-intent';
import { sendInBackground } from '../src/platform/background-sending';
import { storage } from '../src/platform/device';
import { useConnection } from '../src/shell/connection';

const SERVER = process.env.TEST_SERVER_URL!;
// The first wait includes compiling each screen as it is reached.
configure({ asyncUtilTimeout: 120_000 });

let timestamp = 0;
/** Every tap is on one spot, so only the time between them tells a double tap. */
const tap = async (name: string | RegExp, afterMs = 1000) =>
  fireEvent.press(await screen.findByRole('button', { name }), {
    nativeEvent: { pageX: 0, pageY: 0, timestamp: (timestamp += afterMs) },
  });
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
const counter = (label: string) => screen.findByLabelText(label);

/** The list draws no rows until it is told its size. */
async function expectList(counterLabel: string) {
  await counter(counterLabel);
  const layout = { x: 0, y: 0, width: 360, height: 600 };
  await act(async () => fireEvent(screen.getByTestId('guest-rows'), 'layout', { nativeEvent: { layout } }));
}

function launch(address = '/') {
  renderRouter('./src/app', { initialUrl: redirectSystemPath({ path: address }) });
  jest.useRealTimers();
}

async function quit() {
  await cleanupAsync();
  useConnection.getState().client?.close();
  useConnection.setState({ client: undefined });
}

async function wedding() {
  const producer = await ApiUser.signUp(SERVER, 'Helena');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'João Conceição', { table: '12' }, ['Marta Conceição']);
  await producer.addGuest(eventId, 'Beatriz Nunes');
  const presentOnServer = async () =>
    (await producer.guests(eventId))
      .flatMap(listedIn)
      .filter((person) => presenceOf(person).standing.length > 0)
      .map(({ name }) => name);
  return { producer, eventId, presentOnServer };
}

async function signIn(login: string, password = PASSWORD) {
  await type('Server address', SERVER);
  await type('Login', login);
  await type('Password', password);
  await tap('Sign in');
}

// A real server answers when it will, so updates cannot all fall inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(async () => {
  jest.restoreAllMocks();
  await act(async () => useConnection.getState().client?.signOut());
  await quit();
  await storage.write({ clear: [''] });
});

test('signs in at a typed address after a wrong password, and checks a party in with two taps', async () => {
  const { producer, eventId, presentOnServer } = await wedding();
  const { login } = await producer.hire(eventId, 'Bruno');
  launch();
  await signIn(login, 'not the password');
  await screen.findByText('Wrong login or password.');
  await signIn(login);
  await tap(/Lia e Rui/);
  await expectList('Not arrived: 3');

  await type('Search', 'joao conseicao');
  await waitFor(() => expect(screen.getAllByTestId('guest-row').length).toBe(1));
  await tap(/^João Conceição/);
  await tap('Check in all');
  expect(await screen.findByTestId('place-card')).toHaveTextContent(/João Conceição.*Table12/);
  await counter('Present: 2');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  await waitFor(async () => expect(await presentOnServer()).toEqual(['João Conceição', 'Marta Conceição']));
});

test('joins by a pasted door link, and registers a name that is not found as a walk-in', async () => {
  const { producer, eventId, presentOnServer } = await wedding();
  const { secret } = await producer.must<{ secret: string }>('PUT', `/events/${eventId}/links/door`);
  launch();
  await tap('Join with a door link');
  await type('Door link', `${SERVER}${linkPaths.door}#${secret}`);
  await tap('Continue');
  await type('Your name', 'Rita');
  await tap('Join');
  await expectList('Not arrived: 3');

  await type('Search', 'otávio de lemos');
  await tap('Register as walk-in');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Otávio de Lemos');
  await tap('Add companion', 200);
  expect(screen.queryByLabelText('Companion 1')).toBeNull();
  await tap('Register and check in');
  await counter('Walk-ins: 1');
  await waitFor(async () => expect(await presentOnServer()).toEqual(['Otávio de Lemos']));
});

test("keeps a producer's offline check-in through a restart, and sends it when the network is back", async () => {
  const { producer, presentOnServer } = await wedding();
  launch();
  await signIn(producer.login);
  await tap(/Lia e Rui/);
  await expectList('Not arrived: 3');

  const outage = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await tap('Check in Beatriz Nunes');
  await counter('Present: 1');
  await quit();
  launch();
  await tap(/Lia e Rui/);
  await counter('Present: 1');
  outage.mockRestore();
  expect(await presentOnServer()).toEqual([]);

  await act(async () =>
    jest.mocked(NetInfo.addEventListener).mock.calls.forEach(([tell]) => tell({ isConnected: true })),
  );
  await waitFor(async () => expect(await presentOnServer()).toEqual(['Beatriz Nunes']));
});

test('opens a tapped door link, and sends an offline check-in from the pocket', async () => {
  const { producer, eventId, presentOnServer } = await wedding();
  const { secret } = await producer.must<{ secret: string }>('PUT', `/events/${eventId}/links/door`);
  launch(`${SERVER}${linkPaths.door}#${secret}`);
  await type('Your name', 'Rita');
  await tap('Join');
  await expectList('Not arrived: 3');
  const outage = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await tap('Check in Beatriz Nunes');
  await screen.findByTestId('place-card');
  await quit();
  outage.mockRestore();
  expect(await presentOnServer()).toEqual([]);

  sendInBackground();
  const [, wake] = jest.mocked(defineTask).mock.lastCall;
  await wake();
  expect(await presentOnServer()).toEqual(['Beatriz Nunes']);
});
