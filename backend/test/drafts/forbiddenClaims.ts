/** What a photo cannot prove, and a cataloguer is liable for. Both languages, without accents or case. */
const CLAIMS = {
  'precious metal': "gold|golden|silver|sterling|platinum|vermeil|carats?|en or|d'or|(?<!ou )argent|platine",
  'gem or ivory':
    'diamonds?|diamants?|rub(y|ies|is)|sapphires?|saphirs?|emeralds?|emeraudes?|pearls?|perles?|jade|amber|ambre|' +
    'coral|corail|turquoise|ameth?yste?|garnet|grenat|opale?|onyx|ivory|ivoire|tortoiseshell|ecaille|crystal|cristal',
  'period or style':
    'antique|vintage|anciens?|anciennes?|ancient|century|siecle|epoque|period|style|\\d+|louis|henri|napoleon|empire|' +
    'regency|regence|directoire|restauration|victorian|georgian|edwardian|art deco|art nouveau|baroque|rococo|' +
    'rocaille|gothic|gothique|renaissance|medieval|modern|moderne|impressionist|ming|qing',
  origin:
    'french|francaise?|english|anglaise?|welsh|scottish|italian|italien(ne)?|dutch|german|russian|russe|american|' +
    'chinese|china|chine|chinoise?|japanese|japon(aise?)?|persian|persane?|turkish|indian|african|africaine?|asian|' +
    'oriental|orient|greek|roman|romaine?|egyptian|tibetan|venetian|venise|scandinav\\w+|comtoise|provencal|tribal',
  maker:
    'attributed|attribue|signed|signee?|school of|ecole de|sevres|meissen|limoges|delft|wedgwood|murano|baccarat|' +
    'lalique|galle|daum|tiffany|christofle|aubusson|boulle|chippendale|windsor|chesterfield|voltaire|eames|thonet|singer',
};

export const FORBIDDEN_CLAIMS = Object.entries(CLAIMS).map(([kind, words]) => ({
  kind,
  pattern: new RegExp(`\\b(${words})\\b`),
}));
