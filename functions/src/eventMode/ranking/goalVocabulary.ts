/** Words of a goal or a biography that state the intent and not the subject. */
export const INTENT_WORDS = new Set(
  `meet meeting learn discover explore connect compare evaluate choose pick identify check
  help helps helping build building improve start grow work working interested new potential possible
  people person company companies vendor vendors provider providers supplier suppliers solution
  solutions option options idea ideas latest small big top two three four five partner partners
  finden suchen suche treffen kennenlernen lernen neue neuen anbieter
  encontrar buscar busco conocer aprender nuevos proveedor proveedores
  trouver chercher cherche rencontrer découvrir apprendre nouveaux fournisseur fournisseurs
  trovare cercare incontrare conoscere nuovi conhecer procurar novos vinden zoeken ontmoeten
  hitta träffa найти встретить познакомиться знайти зустріти 探す 見つける 会う 寻找 认识 了解`.split(
    /\s+/,
  ),
);

/** Each line lists English terms that exhibitors and their visitors use for one subject. */
export const RELATED_TERM_GROUPS = `
  investor, investment, funding, fundraising, venture capital, VC, angel, seed round, accelerator
  hiring, recruiting, recruitment, talent, staffing, headhunter
  AI, artificial intelligence, machine learning, ML, LLM, deep learning
  analytics, business intelligence, dashboard, metrics, data science
  security, cybersecurity, infosec, penetration testing, encryption, threat detection
  legal, lawyer, law firm, solicitor, attorney
  compliance, regulatory, GDPR, audit
  payments, billing, checkout, invoicing, fintech
  accounting, bookkeeping, payroll, tax
  advertising, SEO, branding, demand generation, marketing agency
  sales, CRM, lead generation, prospecting
  UX, user experience, usability, user research, product design
  cloud, hosting, DevOps, Kubernetes, data centre, data center
  logistics, shipping, freight, supply chain, fulfilment, fulfillment
  manufacturing, factory, machining, fabrication
  sustainability, climate, carbon, ESG, emissions, net zero
  renewable, solar, photovoltaic, wind power, clean energy
  healthcare, medical, clinical, medtech, digital health
  press, journalist, public relations, media coverage
  reseller, distributor, wholesale, channel partner
  e-commerce, ecommerce, online store, online shop
  education, edtech, e-learning
  customer support, helpdesk, customer service, customer success
  translation, localization, localisation`
  .trim()
  .split('\n')
  .map(line => line.trim().split(', '));
