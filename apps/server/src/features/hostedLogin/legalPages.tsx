/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { FastifyInstance } from "fastify";
import { readAddress } from "../../platform/featureSettings";
import { Document, sendPage } from "../../platform/http/page";
import type { Platform } from "../../platform/scope";
import { legalTexts } from "./legalTexts";
import { pageLanguageOf } from "./pageLanguage";

export function serveLegalPages(app: FastifyInstance, { config }: Platform) {
  for (const [name, text] of Object.entries(legalTexts)) {
    const operatorsOwn = readAddress(config.env, `${name.toUpperCase()}_URL`);
    app.get(`/${name}`, (request, reply) => {
      const language = pageLanguageOf(request);
      if (operatorsOwn) return reply.redirect(new URL(operatorsOwn.replaceAll("{lang}", language)).href);
      const { title, sections } = text[language];
      return sendPage(
        reply,
        <Document title={title} language={language}>
          <main class="narrow stack">
            <h1>{title}</h1>
            {sections.map(([heading, body]) => (
              <section>
                <h2>{heading}</h2>
                <p>{body}</p>
              </section>
            ))}
          </main>
        </Document>,
      );
    });
  }
}
