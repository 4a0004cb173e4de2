scientific_name: Populus
family: Salicaceae
common_names:
  de: Pappel
  en: Poplars
intro:
  de: >-
    Pappeln gehören zu den am schnellsten wachsenden Bäumen Europas und besiedeln Auen und Kahlflächen.
    Im Frühsommer treibt ihre Samenwolle wie Schnee durch die Luft. Viele gepflanzte Bestände
    sind Hybriden mit amerikanischen Arten.
  en: >-
    Poplars are among Europe's fastest-growing trees and colonise floodplains and cleared ground.
    In early summer their seed fluff drifts like snow. Many plantations are hybrids with American
    species.
features:
  - organ: flower
    de: Hängende, windblütige Kätzchen mit zerschlitzten Tragblättern
    en: Hanging, wind-pollinated catkins with ragged scales
  - organ: leaf
    de: Blätter breit und lang gestielt
    en: Leaves broad and long-stalked
  - organ: stem
    de: Knospen mit mehreren Schuppen
    en: Buds with several scales
