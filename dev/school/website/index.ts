import { toSchoolDate } from '@nextbell/contract';
import type { SchoolModule } from '../module';
import { defineStateSlice, getNow, type SchoolState } from '../state';
import { BOARDS, listMockBoardSources } from './boards';
import { getArticlePath, getBoardPath, renderArticle, renderBoard } from './markup';
import type { MockArticle, MockBoard } from './types';

/** The body of `POST /control/publish`. */
interface PublishCommand {
  boardId: string;
  articles: (Partial<MockArticle> & Pick<MockArticle, 'title'>)[];
}

const FIRST_PUBLISHED_ID = 100_000;
const POSTER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400"><rect width="800" height="400" fill="#1E1B4B"/>
<circle cx="610" cy="140" r="80" fill="#FDE68A"/><path d="M0 400V290q130-110 270-20t270-10 260 20v120z" fill="#6D28D9"/>
<path d="M0 400v-50q200-70 400 0t400-20v70z" fill="#DB2777"/></svg>`;

const getPublishedArticles = defineStateSlice((): (MockArticle & { boardId: string })[] => []);

function listArticles(state: SchoolState, board: MockBoard): MockArticle[] {
  const published = getPublishedArticles(state).filter(({ boardId }) => boardId === board.id);
  return [...published, ...board.articles];
}

function renderSitePage(state: SchoolState, path: string): string | null {
  const today = toSchoolDate(getNow(state));
  for (const board of BOARDS) {
    const articles = listArticles(state, board);
    if (path === getBoardPath(board)) {
      return renderBoard(
        board,
        articles.filter(({ publishedDate }) => publishedDate <= today),
      );
    }
    const article = articles.find(candidate => getArticlePath(board, candidate) === path);
    if (article) return renderArticle(article);
  }
  return null;
}

export const websiteModule: SchoolModule = {
  createSettings: schoolUrl => ({ BOARDS: JSON.stringify(listMockBoardSources(schoolUrl)) }),
  registerRoutes(app) {
    app.get('/pages/:name', context =>
      context.text(`Placeholder for the external page "${context.req.param('name')}".`),
    );
    app.get('/index.php', context => context.html('<div class="module module-complex"></div>'));
    app.get('/app/index.php', context => context.text('Placeholder for an attachment.'));
    app.get('/var/file/poster.svg', context =>
      context.body(POSTER_SVG, 200, { 'Content-Type': 'image/svg+xml' }),
    );

    app.get('/p/:page', async (context, next) => {
      const html = renderSitePage(context.var.state, context.req.path);
      if (html !== null) return context.html(html);
      // Rpage redirects a withdrawn article to the home page. Other pages belong to other modules.
      if (/^40[56]-/.test(context.req.param('page'))) return context.redirect('/index.php');
      await next();
      return undefined;
    });

    app.post('/control/publish', async context => {
      const { state } = context.var;
      const { boardId, articles } = await context.req.json<PublishCommand>();
      const published = getPublishedArticles(state);
      const publishedDate = toSchoolDate(getNow(state));
      for (const article of articles) {
        const id = FIRST_PUBLISHED_ID + published.length;
        published.push({ id, boardId, publishedDate, paragraphs: [], ...article });
      }
      return context.json({});
    });
  },
};
