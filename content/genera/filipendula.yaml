scientific_name: Filipendula
family: Rosaceae
common_names:
  de: Mädesüß
  en: Meadowsweets
intro:
  de: >-
    Die zwei heimischen Stauden, früher zu Spiraea gestellt, wachsen in nassen beziehungsweise
    wechseltrockenen Wiesen. Der Name bedeutet am Faden hängend und meint die Wurzelknollen des
    Kleinen Mädesüß.
  en: >-
    The two native perennials, once placed in Spiraea, grow in wet and in seasonally dry meadows
    respectively. The name means hanging by a thread and refers to the root tubers of Dropwort.
features:
  - organ: flower
    de: Viele kleine, cremeweiße Blüten in Trichterrispen
    en: Many small, creamy flowers in funnel-shaped panicles
  - organ: leaf
    de: Blätter unterbrochen gefiedert, mit großen Nebenblättern
    en: Leaves interruptedly pinnate, with large stipules
