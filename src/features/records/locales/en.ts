export const en = { title: 'Records', term: 'Term {{term}}', all: 'Records and tools' };
