scientific_name: Armeria
family: Plumbaginaceae
common_names:
  de: Grasnelke
  en: Thrifts
intro:
  de: >-
    Polsterstauden der Küsten, Sandfluren und Gebirge mit Schwerpunkt auf der Iberischen Halbinsel.
    Viele Sippen ertragen Salz oder Schwermetalle und besiedeln so Böden, auf denen ihnen kaum
    Konkurrenz erwächst.
  en: >-
    Cushion perennials of coasts, sandy ground and mountains, centred on the Iberian Peninsula.
    Many tolerate salt or heavy metals and so occupy soils on which they meet little competition.
features:
  - organ: flower
    de: Köpfchen auf blattlosem Schaft, darunter eine häutige Scheide
    en: Head on a leafless scape, a papery sheath below
  - organ: leaf
    de: Blätter grundständig, grasartig schmal
    en: Leaves basal, narrow and grass-like
