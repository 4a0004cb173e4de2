id: 517
scientific_name: Petasites albus
author: (L.) Gaertn.
synonyms: []
common_names:
  de: Weiße Pestwurz
  de_ch: Weisse Pestwurz
  en: White Butterbur
levels: [L2, L3]
height_cm: [10, 80]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Alle Teile enthalten leberschädigende Pyrrolizidinalkaloide.
  en: All parts contain liver-damaging pyrrolizidine alkaloids.
key_features:
  - organ: flower
    de: Gelblich weiße Köpfchen über bleichgrünen Schuppenblättern
    en: Yellowish-white heads above pale green scale leaves
  - organ: leaf
    de: Blätter rundlich herzförmig, doppelt spitz gezähnt, unterseits filzig
    en: Leaves rounded heart-shaped, doubly and sharply toothed, felted beneath
morphology:
  de: >-
    Vor den Blättern erscheint ein dicker, bleichgrün beschuppter Schaft mit einer kurzen, dichten
    Traube weißlicher Köpfchen; zur Fruchtzeit streckt er sich stark. Die später 20–40 cm breiten
    Blätter sind rundlich herzförmig, doppelt stachelspitzig gezähnt und unterseits bleibend grauweiß
    filzig. Ihre Stielbucht wird nicht von Seitennerven begrenzt.
  en: >-
    A thick stalk with pale green scales and a short, dense raceme of whitish heads appears before
    the leaves and lengthens greatly in fruit. The leaves, later 20–40 cm wide, are rounded heart-shaped,
    doubly and sharply toothed and lastingly grey-felted beneath. Their basal notch is not bordered
    by side veins.
facts:
  de: >-
    Gleich nach der Schneeschmelze blüht sie an sickerfeuchten Hängen und Wegböschungen der Bergwälder.
    Ihre kriechenden Rhizome durchziehen rutschenden Lehm. Die langen, weiß beschopften Fruchtstände
    findet man nur an den weiblichen Pflanzen.
  en: >-
    It flowers straight after the thaw on seeping slopes and track banks in mountain woods. Its
    creeping rhizomes thread through slipping clay. The tall, white-plumed fruiting stems are
    found only on female plants.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [5_to_10_mm, 10_to_20_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [dioecious]
  head_florets: [tubular_only]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [basal]
  leaf_shape: [round, heart]
  leaf_division: [simple]
  foliage_type: [rhubarb_like]
  leaf_margin: [toothed]
  leaf_length: [over_15_cm]
  leaf_tip: [rounded]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse, felted]
  leaf_color: [green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [felted]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp]
  soil_reaction: [neutral]
  light: [shade, half_shade]
