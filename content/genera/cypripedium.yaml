scientific_name: Cypripedium
family: Orchidaceae
common_names:
  de: Frauenschuhe
  en: Slipper orchids
intro:
  de: >-
    Etwa fünfzig großblütige Erdorchideen der Nordhalbkugel, von denen nur eine in Mitteleuropa
    wächst. Anders als unsere übrigen Orchideen haben sie zwei fruchtbare Staubblätter. Der Name
    bedeutet Schuh der Venus.
  en: >-
    About fifty large-flowered ground orchids of the northern hemisphere, only one of which grows
    in central Europe. Unlike our other orchids they have two fertile stamens. The name means
    slipper of Venus.
features:
  - organ: flower
    de: Lippe zu einem hohlen Schuh aufgeblasen
    en: Lip inflated into a hollow shoe
  - organ: leaf
    de: Breite, längs gefaltete Stängelblätter
    en: Broad, pleated stem leaves
