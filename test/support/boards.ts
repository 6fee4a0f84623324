import { BOARDS } from '../../dev/school/website/boards';
import { getBoardPath } from '../../dev/school/website/markup';

/** The topics that have a known board at the real school. */
const SHIPPED_TOPICS = ['news', 'department', 'exchange'];

export function removeUnshippedBoards(backend) {
  const boards = JSON.parse(backend.settings.BOARDS);
  backend.settings.BOARDS = JSON.stringify(
    boards.filter(({ topic = 'news' }) => SHIPPED_TOPICS.includes(topic)),
  );
}

export function publishPosts(school, boardId, titles) {
  return school.sendCommand('publish', { boardId, articles: titles.map(title => ({ title })) });
}

export function failBoard(school, boardId) {
  return school.configure({
    fault: 'down',
    faultPath: getBoardPath(BOARDS.find(({ id }) => id === boardId)),
  });
}
