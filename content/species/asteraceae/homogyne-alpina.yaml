id: 365
scientific_name: Homogyne alpina
author: (L.) Cass.
synonyms: []
common_names:
  de: Grüner Alpenlattich
  de_ch: Grüner Alpenlattich
  en: Purple Colt's-foot
levels: [L3]
height_cm: [10, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Die Pflanze gilt wegen ihrer Pyrrolizidinalkaloide als giftig.
  en: The plant is regarded as poisonous on account of its pyrrolizidine alkaloids.
key_features:
  - organ: leaf
    de: Blätter klein, nierenförmig, ledrig, glänzend, gekerbt-gezähnt
    en: Leaves small, kidney-shaped, leathery, glossy, bluntly toothed
  - organ: flower
    de: Ein schmutzig rosa Kopf ohne Zungen auf wolligem Schaft
    en: One dull pink rayless head on a woolly stalk
morphology:
  de: >-
    Dem kriechenden Rhizom entspringen gestielte, 2–4 cm breite, rundlich nierenförmige Blätter.
    Sie sind derb, oben dunkelgrün glänzend mit eingesenkten Nerven, unten grün und nur auf den
    Nerven behaart. Der wollige, rotbraune Schaft trägt meist zwei Schuppenblätter und einen becherförmigen
    Kopf mit blassvioletten Röhrenblüten in braunroter, einreihiger Hülle.
  en: >-
    Stalked, rounded kidney-shaped leaves 2–4 cm wide spring from a creeping rhizome. They are
    firm, glossy dark green with sunken veins above, green and hairy only on the veins beneath.
    The woolly, red-brown scape usually bears two scale leaves and one cup-shaped head of pale
    violet tubular florets in a brownish-red, one-rowed involucre.
facts:
  de: >-
    Die wintergrüne Art zeigt sauren Humus in Bergfichtenwäldern und Zwergstrauchheiden an. Ohne
    Blüten wird sie leicht für ein Alpenglöckchen gehalten, dessen ähnlich runde Blätter jedoch
    ganzrandig und völlig kahl sind.
  en: >-
    This wintergreen species indicates acid humus in mountain spruce woods and dwarf-shrub heath.
    Out of flower it is easily taken for a snowbell, whose similarly round leaves are, however,
    entire and quite hairless.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [above_ground, below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [purple, pink]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [one_row]
  involucre_tips: [dark]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [kidney, round]
  leaf_division: [simple]
  foliage_type: [rounded]
  leaf_margin: [crenate, toothed]
  leaf_length: [2_to_5_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, heath, alpine_grassland]
  altitude: [montane, subalpine, alpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [acidic]
  light: [half_shade]
