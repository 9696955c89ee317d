import { Readable } from 'node:stream';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import * as z from 'zod';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { listingPath } from '#domain/open-web/paths.js';
import { placeAt, placePath } from '#domain/open-web/places.js';
import { notFound } from '../../plumbing/errors.js';
import { beginErrorReply } from '../../plumbing/http/error-replies.js';
import { idParams } from '../../plumbing/http/shapes.js';
import { marketViewOf } from '../estimates/estimates.js';
import { forGuest, lastPublicCopy } from '../listings/guests.js';
import { notePageView } from '../views/noting.js';
import { alternativesTo, surveyPlace } from './offers.js';
import { createPreviews } from './previews.js';
import { robotsText, sitemapFile, sitemapRoot } from './sitemap.js';
import { absencePage } from './views/absence-page.js';
import { SITE_FILES } from './views/assets.js';
import { sendDocument } from './views/document.js';
import { failurePage, missingListingPage, missingPlacePage } from './views/failure-pages.js';
import { listingPage } from './views/listing-page.js';
import { photosPage } from './views/photos-page.js';
import { placePage } from './views/place-page.js';

// A minute's requests from one network address, which a mobile carrier shares among many phones.
const RATES = { listing: 6000, locality: 600, city: 240, sitemap: 120 };

// A cache must ask again each time, so that a take-down acts at once. With `no-store`, Back would
// have to load the page anew.
const ASK_AGAIN = 'no-cache';

const COMPRESSION = {
  encodings: ['br', 'gzip'],
  globalDecompression: false,
  // Half the usual level's work, for 7% more bytes.
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

const open = (perMinute, params) => ({
  config: { access: 'public', isForBrowsers: true, perMinute },
  schema: { hide: true, ...(params && { params }) },
});

function listingRoutes(app, services, send) {
  const ofListing = () => ({
    ...open(RATES.listing, idParams),
    errorHandler(error, request, reply) {
      if (error.status !== 404) throw error;
      return send(reply.code(404), missingListingPage(idParams.safeParse(request.params).data?.id));
    },
  });
  const view = ({ params }) => lastPublicCopy(services, params.id);
  const previewOf = createPreviews(services);

  app.get('/p/:id', ofListing(), async (request, reply) => {
    const listing = await view(request);
    if (listing.status !== 'live') {
      return send(reply, absencePage(listing, await alternativesTo(services, listing)));
    }
    notePageView(services, request, listing);
    const marketView = await marketViewOf(forGuest(services), listing);
    return send(reply, listingPage(listing, marketView, services.clock.now()));
  });

  app.get('/p/:id/photos', ofListing(), async (request, reply) => {
    const listing = await view(request);
    if (listing.status !== 'live') return reply.redirect(listingPath(listing.id));
    return send(reply, photosPage(listing));
  });

  app.get('/p/:id/preview.jpg', ofListing(), async (request, reply) => {
    const { status, photos } = await view(request);
    if (status !== 'live' || photos.length === 0) throw notFound('listing');
    const preview = await previewOf(photos[0]);
    if (!preview) return reply.redirect(cardPhotoUrl(photos[0]));
    return reply
      .headers({ 'cache-control': ASK_AGAIN, 'cross-origin-resource-policy': 'cross-origin' })
      .type('image/jpeg')
      .send(preview);
  });
}

function placeRoutes(app, services, send) {
  async function showPlace({ params, originalUrl }, reply) {
    const place = placeAt(params.cityId, params.locality);
    if (!place) return send(reply.code(404), missingPlacePage());
    const path = placePath(place);
    // An unlisted name has no one right spelling, and so no other address to go to.
    if (place.isListed && originalUrl.split('?')[0] !== path) return reply.redirect(path, 301);
    const survey = await surveyPlace(services, place);
    // Or any words in an address would make a page of ours.
    if (!place.isListed && survey.shelves.length === 0) {
      return send(reply.code(404), missingPlacePage(place));
    }
    return send(reply, placePage(place, survey));
  }

  app.get('/in/:cityId', open(RATES.city), showPlace);
  app.get('/in/:cityId/:locality', open(RATES.locality), showPlace);
}

function crawlerRoutes(app, services) {
  const sendXml = (reply, pieces) =>
    reply
      .header('cache-control', ASK_AGAIN)
      .type('application/xml; charset=utf-8')
      .send(Readable.from(pieces, { objectMode: false }));

  app.get('/robots.txt', open(), (request, reply) =>
    reply.header('cache-control', 'public, max-age=3600').send(robotsText(services.config)),
  );

  app.get('/sitemap.xml', open(RATES.sitemap), async (request, reply) =>
    sendXml(reply, await sitemapRoot(services)),
  );

  // The protocol lets a sitemap list only what lies in or beneath its own folder.
  app.get('/sitemap-:name', open(RATES.sitemap), ({ params }, reply) =>
    sendXml(reply, sitemapFile(services, params.name)),
  );
}

function siteFileRoutes(app) {
  const params = z.object({ name: z.enum(Object.keys(SITE_FILES)) });
  app.get('/site/:name', open(undefined, params), (request, reply) => {
    const { type, bytes } = SITE_FILES[request.params.name];
    return reply
      .header('cache-control', 'public, max-age=31536000, immutable')
      .type(type)
      .send(bytes);
  });
}

export async function openWebRoutes(app, services) {
  await app.register(compress, COMPRESSION);

  function send(reply, page) {
    reply.header('cache-control', reply.statusCode === 200 ? ASK_AGAIN : 'no-store');
    // Never the request's own Host, which anyone can set.
    return sendDocument(reply, page, services.config.publicUrl ?? '');
  }
  app.setErrorHandler((error, request, reply) =>
    send(reply, failurePage(beginErrorReply(error, request, reply))),
  );

  listingRoutes(app, services, send);
  placeRoutes(app, services, send);
  crawlerRoutes(app, services);
  siteFileRoutes(app);
}
