scientific_name: Simaroubaceae
synonyms: []
common_names:
  de: Bittereschengewächse
  en: Quassia family
intro:
  de: >-
    Die vorwiegend tropische Familie ist in Mitteleuropa nicht heimisch und nur durch den eingeschleppten
    Götterbaum vertreten. Ihre Gehölze enthalten in Rinde und Holz starke Bitterstoffe, die Fraßfeinde
    abwehren. Mit den Eschen sind sie trotz ähnlicher Fiederblätter nicht verwandt; sie stehen
    den Rautengewächsen nahe und tragen ihre Blätter wechselständig.
  en: >-
    This mainly tropical family is not native to central Europe and is represented only by the
    introduced Tree-of-heaven. Its woody plants contain intensely bitter compounds in bark and
    wood that deter herbivores. Despite similar pinnate leaves they are unrelated to ashes; they
    stand close to the rue family and bear their leaves alternately.
features:
  - organ: leaf
    de: Bäume mit sehr großen, wechselständigen, drüsentragenden Fiederblättern
    en: Trees with very large, alternate, gland-bearing pinnate leaves
  - organ: flower
    de: Blüten klein, fünfzählig, meist eingeschlechtig, in großen Rispen
    en: Flowers small, five-parted, mostly unisexual, in large panicles
  - organ: fruit
    de: Bis zu fünf getrennte Flügelnüsse je Blüte
    en: Up to five separate samaras per flower
