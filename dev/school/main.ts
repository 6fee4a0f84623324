import { PORTS, WEB_URL } from '../environment';
import logins from '../logins.json';
import { startMockSchool } from './server';

void startMockSchool(PORTS.school).then(({ url }) => {
  console.log(`App          ${WEB_URL}/`);
  console.log(`Preview      ${WEB_URL}/preview.html`);
  console.log(`Mock school  ${url}/`);
  console.table(logins);
});
