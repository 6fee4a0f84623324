import { toSchoolDate } from '@nextbell/contract';
import { escapeText } from 'entities';
import type { SchoolModule } from '../module';
import { getNow } from '../state';
import {
  BOARDS,
  getBoardPath,
  listMockBoardSources,
  type MockArticle,
  type MockBoard,
} from './boards';

function getArticlePath(board: MockBoard, article: MockArticle): string {
  return `/p/406-${board.site}-${article.id},r${board.number}.php`;
}

function renderBoard(board: MockBoard, today: string): string {
  const items = board.articles
    .filter(article => article.publishedDate <= today)
    .map(article => {
      const link = `<div class="mtitle"><a title="" href="${getArticlePath(board, article)}?Lang=zh-tw">\n\t${escapeText(article.title)}\n</a></div>`;
      return board.layout === 'table'
        ? `<tr><td data-th="日期">${article.publishedDate} </td><td data-th="標題">${link}</td></tr>`
        : `<div class="row listBS"><div class="d-item">${link}<i class="mdate">${article.publishedDate} </i></div></div>`;
    });
  const list =
    board.layout === 'table' ? `<table class="listTB">${items.join('')}</table>` : items.join('');
  return `<div class="module module-rcglist"><h2 class="mt-title">${board.name.zh}</h2><div id="pageptlist">${list}</div></div>`;
}

function renderArticle({ title, paragraphs }: MockArticle): string {
  const body = paragraphs.map(
    text => `<p><span style="color:#333"><span>${escapeText(text)}</span></span></p>`,
  );
  return `<meta charset="utf-8"><div class="module module-detail"><div class="mpgtitle"><h2 class="hdline">${escapeText(title)}</h2></div>
<div class="mpgdetail">${body.join('')}</div></div><div class="meditor">博愛校區 天母校區</div>`;
}

export const websiteModule: SchoolModule = {
  createSettings: schoolUrl => ({ BOARDS: JSON.stringify(listMockBoardSources(schoolUrl)) }),
  registerRoutes(app) {
    app.get('/pages/:name', context =>
      context.text(`Placeholder for the external page "${context.req.param('name')}".`),
    );
    for (const board of BOARDS) {
      app.get(getBoardPath(board), context =>
        context.html(renderBoard(board, toSchoolDate(getNow(context.var.state)))),
      );
      for (const article of board.articles) {
        app.get(getArticlePath(board, article), context => context.html(renderArticle(article)));
      }
    }
  },
};
