scientific_name: Soldanella
family: Primulaceae
common_names:
  de: Alpenglöckchen
  en: Snowbells
intro:
  de: >-
    Die auch Troddelblumen oder Soldanellen genannten Stauden kommen nur in Europa vor, fast ausschließlich
    im Gebirge. Ihre Blätter überdauern grün unter dem Schnee, sodass sie unmittelbar am schmelzenden
    Rand aufblühen können.
  en: >-
    These small perennials occur only in Europe, almost exclusively in the mountains. Their leaves
    stay green beneath the snow, which allows them to come into flower right at its melting edge.
features:
  - organ: flower
    de: Nickende Glocken mit gefranstem Saum
    en: Nodding bells with a fringed rim
  - organ: leaf
    de: Blätter grundständig, gestielt, rundlich, ledrig
    en: Leaves basal, stalked, rounded, leathery
