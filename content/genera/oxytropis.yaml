scientific_name: Oxytropis
family: Fabaceae
common_names:
  de: Spitzkiel
  en: Oxytropis
intro:
  de: >-
    Die niedrigen, oft seidig behaarten Stauden leben in Gebirgen, Steppen und der Arktis. Der
    griechische wie der deutsche Name nennt das Merkmal, das sie vom Tragant trennt: den spitzen
    Kiel der Blüte.
  en: >-
    These low, often silky perennials live in mountains, steppes and the Arctic. The Greek name
    states the character that separates them from the milk-vetches: the sharp keel of the flower.
features:
  - organ: flower
    de: Schiffchen mit aufgesetztem Spitzchen
    en: Keel with an added point
  - organ: leaf
    de: Blätter unpaarig gefiedert, Blättchen meist spitz
    en: Leaves odd-pinnate, leaflets usually pointed
