import { seatTheRest, type SeatingProblem } from '@guestlist/domain/room';

addEventListener('message', ({ data }: MessageEvent<string>) => {
  postMessage(seatTheRest(JSON.parse(data) as SeatingProblem));
});
