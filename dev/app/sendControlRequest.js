import axios from 'axios';

import { devSettings } from './devSettings.js';

/** Calls a `/control/` route of the fakes server and resolves with its JSON body. */
export async function sendControlRequest(route, body) {
  const response = await axios.post(`${devSettings.fakesUrl}/control/${route}`, body);
  return response.data;
}
