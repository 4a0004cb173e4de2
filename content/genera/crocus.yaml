scientific_name: Crocus
family: Iridaceae
common_names:
  de: Krokusse
  en: Crocuses
intro:
  de: >-
    Niedrige Knollenpflanzen, die im Vorfrühling oder Herbst blühen und ihre Kapsel erst zur Reife
    über den Boden heben. Von den sehr giftigen Zeitlosen unterscheiden sie sich durch drei statt
    sechs Staubblätter.
  en: >-
    Low plants growing from corms that flower in early spring or autumn and lift their capsule
    above ground only when ripe. Three stamens instead of six distinguish them from the very poisonous
    Colchicum.
features:
  - organ: flower
    de: Stängellose Trichterblüte mit langer Röhre
    en: Stemless funnel-shaped flower with a long tube
  - organ: leaf
    de: Schmale Blätter mit weißem Mittelstreif
    en: Narrow leaves with a white central stripe
